const fs = require('node:fs');
const path = require('node:path');
const { IOSConfig, withDangerousMod, withInfoPlist, withXcodeProject } = require('expo/config-plugins');

const FOLDER = path.join(__dirname, '../assets/fonts');
const FONTS = fs.readdirSync(FOLDER).filter((name) => name.endsWith('.ttf'));

function copyIntoAndroidAssets(config) {
  const target = path.join(config.modRequest.platformProjectRoot, 'app/src/main/assets/fonts');
  for (const name of FONTS) fs.cpSync(path.join(FOLDER, name), path.join(target, name));
  return config;
}

function addToXcodeResources(config) {
  const project = config.modResults;
  IOSConfig.XcodeUtils.ensureGroupRecursively(project, 'Resources');
  for (const name of FONTS) {
    const filepath = path.relative(config.modRequest.platformProjectRoot, path.join(FOLDER, name));
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName: 'Resources',
      project,
      isBuildFile: true,
    });
  }
  return config;
}

function listInInfoPlist(config) {
  config.modResults.UIAppFonts = FONTS;
  return config;
}

/** Bundles assets/fonts into both phone builds. */
module.exports = (config) =>
  withInfoPlist(
    withXcodeProject(withDangerousMod(config, ['android', copyIntoAndroidAssets]), addToXcodeResources),
    listInInfoPlist,
  );
