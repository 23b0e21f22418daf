import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';

import { getEnvironmentVariable, parseFlags, ToolExit } from './commandLine';
import { runPub } from './pub';

const TEMPLATE_SUFFIX = '.tmpl';

export function runCreate(args: string[]): number {
  const { values, positionals } = parseFlags(args, {
    offline: { type: 'boolean' },
    empty: { type: 'boolean' },
    pub: { type: 'boolean', default: true },
    org: { type: 'string', default: 'com.example' },
    'project-name': { type: 'string' },
    platforms: { type: 'string', default: 'android,web' },
  });
  const [directory] = positionals;
  if (directory === undefined) throw new ToolExit('No option specified for the output directory.', 2);
  const projectName = values['project-name'] ?? basename(resolve(directory));
  if (!/^[a-z_][a-z0-9_]*$/.test(projectName)) {
    throw new ToolExit(`"${projectName}" is not a valid Dart package name.`);
  }

  console.log(`Creating project ${directory}...`);
  const omittedPlatforms = ['android', 'web'].filter((name) => !values.platforms.split(',').includes(name));
  const fileCount = renderTemplate(directory, omittedPlatforms, {
    projectName,
    applicationId: `${values.org}.${projectName}`,
    version: values.empty ? '0.1.0+1' : '1.0.0+1',
    iconDependency: values.empty ? '' : '  cupertino_icons: ^1.0.8\n',
  });
  if (values.pub) runPub(['get', '--directory', directory, ...(values.offline ? ['--offline'] : [])]);
  console.log(`Wrote ${fileCount} files.\n\nAll done!`);
  console.log(`Your application code is in ${directory}/lib/main.dart.`);
  return 0;
}

/** Writes the files that do not exist yet and returns their count. */
function renderTemplate(
  outputDirectory: string,
  omittedPlatforms: string[],
  variables: Record<string, string> & { applicationId: string },
): number {
  const templateDirectory = join(getEnvironmentVariable('PIPIT_TOOLS_DIRECTORY'), 'flutter', 'template');
  const kotlinDirectory = `kotlin/${variables.applicationId.replaceAll('.', '/')}/`;
  let fileCount = 0;
  for (const templatePath of readdirSync(templateDirectory, { recursive: true, encoding: 'utf8' })) {
    const relativePath = templatePath.slice(0, -TEMPLATE_SUFFIX.length).replace('kotlin/', kotlinDirectory);
    const outputPath = join(outputDirectory, relativePath);
    const isOmitted = omittedPlatforms.some((name) => templatePath.startsWith(`${name}/`));
    if (!templatePath.endsWith(TEMPLATE_SUFFIX) || isOmitted || existsSync(outputPath)) continue;

    const template = readFileSync(join(templateDirectory, templatePath), 'utf8');
    mkdirSync(dirname(outputPath), { recursive: true });
    writeFileSync(
      outputPath,
      template.replace(/\{\{(\w+)\}\}/g, (_, name: string) => variables[name] ?? ''),
    );
    fileCount++;
  }
  return fileCount;
}
