export default { transform: {}, testTimeout: 60_000, maxWorkers: 2 };
