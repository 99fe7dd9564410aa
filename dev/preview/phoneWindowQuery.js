// preview.css has the same breakpoint.
export const phoneWindowQuery = window.matchMedia('(width < 760px)');
