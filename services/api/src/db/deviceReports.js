export function upsertDeviceReport(db, deviceReport) {
  return db('deviceReports').insert(deviceReport).onConflict('participantId').merge();
}
