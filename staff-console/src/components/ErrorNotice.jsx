import Notice from './Notice';

export default function ErrorNotice({ message }) {
  return message ? <Notice tone="error" role="alert" title={message} /> : null;
}
