import { InvalidArgumentError, program } from 'commander';
import { simulate } from './run.js';

function wholeNumber(value) {
  if (!/^\d+$/.test(value)) throw new InvalidArgumentError('It must be a whole number.');
  return Number(value);
}

const { seed, steps } = program
  .name('npm run simulate --')
  .option('--seed <number>', 'what the random choices follow from', wholeNumber, 1)
  .option('--steps <number>', 'how many actions to take', wholeNumber, 2000)
  .parse()
  .opts();

try {
  const counts = await simulate({ seed, steps });
  for (const event of Object.keys(counts).sort()) console.log(`${event}: ${counts[event]}`);
  console.log(`Seed ${seed}, ${steps} steps: every invariant held.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
