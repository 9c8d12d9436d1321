export function upsertDeviceReport(db, deviceReport) {
  return db('deviceReports').insert(deviceReport).onConflict('participantId').merge();
}

export function findDeviceReport(db, participantId) {
  return db('deviceReports').where({ participantId }).first();
}
