* {
  box-sizing: border-box;
}
body {
  max-width: 560px;
  margin: 0 auto;
  padding: 16px;
  background: #f6f6f6;
  color: #2b2b2b;
  font:
    16px/1.5 Lato,
    system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 16px 0;
  font-size: 20px;
  font-weight: 900;
}
header img {
  width: 40px;
  height: 40px;
}
main {
  padding: 24px;
  border-radius: 12px;
  background: #fff;
}
h1 {
  margin: 0;
  font-size: 28px;
  line-height: 1.2;
}
h2 {
  margin: 24px 0 0;
  font-size: 18px;
}
a {
  display: block;
  padding: 12px;
  color: #b05400;
  font-weight: 700;
  text-align: center;
}
input,
button {
  width: 100%;
  height: 52px;
  margin-top: 4px;
  padding: 0 16px;
  border: 1px solid #909090;
  border-radius: 8px;
  color: inherit;
  font: inherit;
}
button {
  margin-top: 16px;
  border: 0;
  background: #ff9a3e;
  font-weight: 700;
  cursor: pointer;
}
button.danger {
  background: #d1292a;
  color: #fff;
}
button:disabled {
  background: #f0f0f0;
  color: #666;
}
.note {
  color: #666;
  font-size: 14px;
}
#error {
  margin-bottom: 0;
  color: #d1292a;
}
#error:empty {
  margin: 0;
}
