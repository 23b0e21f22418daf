import { isMap } from 'yaml';

import { removeYamlValue, setYamlValue } from './editYaml';
import { type DependencySection, type FontFile, parsePubspec } from './pubspec';
import { parseYamlDocument, type YamlPath } from './yamlDocument';

// Each edit takes and returns the file's text, changes only its own lines, and throws a PubspecError otherwise.

const ASSETS_PATH = ['flutter', 'assets'];
const FONTS_PATH = ['flutter', 'fonts'];

export function setPubspecName(text: string, name: string): string {
  return setYamlValue(text, ['name'], name);
}

/** An empty `description` removes the field. */
export function setPubspecDescription(text: string, description: string): string {
  if (description === '') return removeYamlValue(text, ['description']);
  return setYamlValue(text, ['description'], description, 'name');
}

/** Changes or adds the `version` line. An empty `version` removes it. */
export function setPubspecVersion(text: string, version: string): string {
  if (version === '') return removeYamlValue(text, ['version']);
  return setYamlValue(text, ['version'], version, 'name');
}

export function setSdkConstraint(text: string, constraint: string): string {
  return setYamlValue(text, ['environment', 'sdk'], constraint);
}

/** Adds a hosted dependency, or changes the constraint of one. A `hosted:` URL beside it stays. */
export function setDependencyConstraint(
  text: string,
  section: DependencySection,
  name: string,
  constraint: string,
): string {
  if (isMap(parseYamlDocument(text).getIn([section, name]))) {
    return setYamlValue(text, [section, name, 'version'], constraint);
  }
  const { dependencies, devDependencies } = parsePubspec(text);
  const siblings = section === 'dependencies' ? dependencies : devDependencies;
  // This keeps an alphabetical list in order.
  const previousName = siblings.filter((sibling) => sibling.name < name).at(-1)?.name;
  return setYamlValue(text, [section, name], constraint, previousName);
}

export function removeDependency(text: string, section: DependencySection, name: string): string {
  return removeYamlValue(text, [section, name]);
}

export function addAsset(text: string, assetPath: string): string {
  const { assets } = parsePubspec(text);
  return assets.includes(assetPath) ? text : setYamlValue(text, [...ASSETS_PATH, assets.length], assetPath);
}

export function removeAsset(text: string, index: number): string {
  return removeListItem(text, ASSETS_PATH, index, parsePubspec(text).assets.length);
}

/** Adds the file to `family`, which is created when the pubspec does not have it. */
export function addFontFile(text: string, family: string, { asset, weight, style }: FontFile): string {
  const { fonts } = parsePubspec(text);
  const file = { asset, ...(weight ? { weight: Number(weight) } : {}), ...(style ? { style } : {}) };
  const familyIndex = fonts.findIndex((font) => font.family === family);
  const files = fonts[familyIndex]?.fonts;
  if (!files) return setYamlValue(text, [...FONTS_PATH, fonts.length], { family, fonts: [file] });
  return setYamlValue(text, [...FONTS_PATH, familyIndex, 'fonts', files.length], file);
}

/** Removes the family with its last file. */
export function removeFontFile(text: string, family: string, { asset, weight, style }: FontFile): string {
  const { fonts } = parsePubspec(text);
  const isRemovedFile = (file: FontFile) =>
    file.asset === asset && file.weight === weight && file.style === style;
  const familyIndex = fonts.findIndex((font) => font.family === family && font.fonts.some(isRemovedFile));
  const files = fonts[familyIndex]?.fonts ?? [];
  if (files.length <= 1) return removeListItem(text, FONTS_PATH, familyIndex, fonts.length);
  return removeYamlValue(text, [...FONTS_PATH, familyIndex, 'fonts', files.findIndex(isRemovedFile)]);
}

/** Removes the list's key with its last item, because Flutter rejects a `fonts:` that is not a list. */
function removeListItem(text: string, listPath: YamlPath, index: number, itemCount: number): string {
  if (index === -1) return text;
  const editedText = removeYamlValue(text, [...listPath, index]);
  return itemCount === 1 ? removeYamlValue(editedText, listPath) : editedText;
}
