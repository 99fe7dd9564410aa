/** `Магне B6, 2 таблетки` */
export function formatDose({ course, amount }) {
  return amount ? `${course.title}, ${amount}` : course.title;
}
