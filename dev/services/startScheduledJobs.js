export function startScheduledJobs() {}
