export const loyaltyJobs = [];
