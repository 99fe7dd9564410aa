export default function Logo() {
  return <img className="logo" src="/assets/logo.svg" alt="" />;
}
