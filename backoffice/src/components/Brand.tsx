const Brand = () => (
  <p className="brand">
    <strong>Running Q</strong>
    <span>Back office</span>
  </p>
);

export default Brand;
