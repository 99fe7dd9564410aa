export function startCourseListeners() {}
