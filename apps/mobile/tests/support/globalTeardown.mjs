export default async function stopApiProcesses() {
  await Promise.all(globalThis.apiProcesses.map(apiProcess => apiProcess.stopApi()));
}
