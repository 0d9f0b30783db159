import { checkAndroidProject } from './native/checkAndroidProject';
import { checkBundles } from './native/checkBundles';
import { checkIosProject } from './native/checkIosProject';
import { checkSpecs } from './native/checkSpecs';
import { checkSyntax } from './native/checkSyntax';

/** Each step returns the problems that it found. */
const STEPS: Record<string, () => string[] | Promise<string[]>> = {
  syntax: checkSyntax,
  specs: checkSpecs,
  ios: checkIosProject,
  android: checkAndroidProject,
  bundles: checkBundles,
};

async function runSteps(requestedNames: string[]): Promise<void> {
  const stepNames = Object.keys(STEPS);
  const unknownName = requestedNames.find(name => !stepNames.includes(name));
  if (unknownName !== undefined) {
    console.error(
      `Unknown step "${unknownName}". The steps are ${stepNames.join(', ')}.`,
    );
    process.exitCode = 2;
    return;
  }
  for (const name of requestedNames.length > 0 ? requestedNames : stepNames) {
    const problems = await STEPS[name]();
    console.log(`${name}: ${problems.length === 0 ? 'passed' : 'FAILED'}`);
    problems.forEach(problem => console.log(`  ${problem}`));
    if (problems.length > 0) {
      process.exitCode = 1;
    }
  }
}

runSteps(process.argv.slice(2));
