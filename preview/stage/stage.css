@import '../fonts.css';

body {
  margin: 0;
  background: #114d5b;
  color: #fff;
  font:
    15px/1.4 Barlow-Regular,
    sans-serif;
}

#stage {
  display: flex;
  flex-wrap: wrap;
  gap: 24px;
  justify-content: center;
  align-items: start;
  padding: 20px;
}

iframe {
  width: 375px;
  height: clamp(568px, 100vh - 60px, 812px);
  border: 10px solid #14171a;
  border-radius: 36px;
  background: #fff;
}

aside {
  display: grid;
  flex: 0 1 380px;
  gap: 12px;
}
section {
  padding: 14px 16px;
  border-radius: 10px;
  background: #eaf8ff;
  color: #1c1c1e;
}
h1,
h2,
code {
  font-family: Barlow-Bold, sans-serif;
  font-weight: normal;
}
h1,
h2,
p,
ul,
ol {
  margin: 0;
}
h1 {
  font-size: 24px;
}
h2 {
  margin-bottom: 6px;
  font-size: 18px;
}
ol {
  padding-left: 20px;
}
ul {
  padding: 0;
}
ul li {
  display: flex;
  gap: 12px;
  justify-content: space-between;
  align-items: baseline;
}
a,
code,
kbd {
  color: #133e87;
}
code,
kbd {
  user-select: all;
}
code {
  font-size: 24px;
  letter-spacing: 2px;
}
kbd {
  font: inherit;
}
