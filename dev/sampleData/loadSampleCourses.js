export async function loadSampleCourses() {}
