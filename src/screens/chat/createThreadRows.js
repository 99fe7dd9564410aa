import { getMoscowDate } from '@calendula/domain/moscowTime.js';

/** Returns `{message, startsDay}` for each of `messages`, newest first, as an inverted list takes them. */
export function createThreadRows(messages) {
  const rows = [];
  let latestDate = '';

  for (const message of messages) {
    // An unsent message may be older than the sent ones above it.
    const date = getMoscowDate(message.sentAt);
    const startsDay = date > latestDate;

    rows.push({ message, startsDay });
    latestDate = startsDay ? date : latestDate;
  }
  return rows.reverse();
}
