export function registerCourseRoutes() {}
