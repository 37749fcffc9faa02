// Writes the licence notices of the release's packages: the direct dependencies,
// which include all native modules, and each package that Metro bundles.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildGraph, loadConfig } from 'metro';
import { dependencies } from '../package.json';

const OUTPUT_PATH = 'src/assets/licenses.gen.json';
const PACKAGE_DIRECTORY = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE_NAME = /^(licen[cs]e|notice)/i;
const COPYRIGHT_LINE = /^[ \t]*Copyright (?:\(c\)|©|\d{4}).*$/gim;
const RULE_LINE = /^[-=]{3,}$/gm;
const TITLE_LINE = /^[\s#(]*(?:The )?(?:MIT|ISC) Licen[cs]e.*$/im;

interface LicensedWork {
  name: string;
  license: string;
  fileText: string;
}

interface LicenseGroup {
  license: string;
  terms: string;
  works: { name: string; copyright: string }[];
}

// An icon package's licence file covers its wrapper, not the font inside it.
const FONTS: LicensedWork[] = [
  {
    name: 'Feather icons',
    license: 'MIT',
    fileText: 'Copyright (c) Cole Bemis',
  },
  {
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    fileText: 'Copyright (c) Pictogrammers',
  },
  {
    name: 'Nunito',
    license: 'OFL-1.1',
    fileText: readFileSync('src/assets/fonts/OFL.txt', 'utf8'),
  },
];

async function listBundledDirectories(): Promise<string[]> {
  const config = await loadConfig();
  const directories: string[] = [];
  for (const platform of ['ios', 'android']) {
    const graph = await buildGraph(
      { ...config, reporter: { update() {} } },
      { entries: ['index.js'], platform, dev: false },
    );
    for (const modulePath of graph.dependencies.keys()) {
      directories.push(...(PACKAGE_DIRECTORY.exec(modulePath) ?? []));
    }
  }
  return directories;
}

function readPackage(directory: string): LicensedWork {
  const readFile = (fileName: string) =>
    readFileSync(path.join(directory, fileName), 'utf8');
  const { name, license } = JSON.parse(readFile('package.json'));
  if (typeof license !== 'string') {
    throw new Error(`Package ${name} has no license field`);
  }
  const fileText = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_NAME.test(fileName))
    .sort()
    .map(readFile)
    .join('\n\n');
  return { name, license, fileText };
}

/** Returns the terms without the copyright lines, with unwrapped paragraphs. */
function extractTerms(fileText: string): string {
  return fileText
    .replace(COPYRIGHT_LINE, '')
    .replace(TITLE_LINE, '')
    .replace(RULE_LINE, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

/** Stores each distinct text once, with the works that it covers. */
function groupByTerms(works: LicensedWork[]) {
  const groups = new Map<string, LicenseGroup>();
  for (const { name, license, fileText } of works) {
    const terms = extractTerms(fileText);
    // A work that ships no terms joins the first group of its licence.
    const key =
      terms === ''
        ? [...groups.keys()].find(other => other.startsWith(license)) ?? license
        : license + terms.replace(/\W/g, '');
    const group = groups.get(key) ?? { license, terms, works: [] };
    const copyrightLines = fileText.match(COPYRIGHT_LINE) ?? [];
    group.works.push({
      name,
      copyright: [...new Set(copyrightLines.map(line => line.trim()))].join(
        '\n',
      ),
    });
    groups.set(key, group);
  }
  return [...groups.values()];
}

async function generateLicenses(): Promise<void> {
  const directories = new Set([
    ...Object.keys(dependencies).map(name =>
      path.resolve('node_modules', name),
    ),
    ...(await listBundledDirectories()),
  ]);
  const groups = groupByTerms([
    ...[...directories].sort().map(readPackage),
    ...FONTS,
  ]);
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(groups, null, 1)}\n`);
}

generateLicenses();
