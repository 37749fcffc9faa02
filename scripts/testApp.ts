import { spawnSync } from 'node:child_process';

// Node reads TZ at start-up, so each time zone needs its own Jest process.
const runs = [
  { timeZone: 'Asia/Manila', testPaths: [] },
  { timeZone: 'Asia/Riyadh', testPaths: ['test/unit/alerts'] },
  { timeZone: 'America/Los_Angeles', testPaths: ['test/unit/alerts'] },
];

for (const { timeZone, testPaths } of runs) {
  console.log(`Jest in ${timeZone}`);
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...testPaths],
    { stdio: 'inherit', env: { ...process.env, TZ: timeZone } },
  );
  if (status !== 0) {
    process.exit(1);
  }
}
