.doorway {
  display: grid;
  grid-template-columns: minmax(0, 24rem);
  place-content: center;
  gap: 20px;
  min-height: 90dvh;
  padding: 16px;

  .brand {
    justify-self: center;
  }

  .card {
    padding: 24px;
  }
}
