// Checks the output of `npm run export:native` and the native configuration.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist/native';
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_MEGABYTES = 5.3;
const MAX_ASSET_MEGABYTES = 2.5;
const TOOLING_SOURCE_PATTERN = /^\/?(dev|tests|e2e)\//;
const FORBIDDEN_PERMISSION_PATTERN = /camera|microphone|record_audio|location/i;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

interface ManifestElement {
  $: Record<string, string | undefined>;
}

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown> };
  android: {
    manifest: {
      manifest: { 'uses-permission': ManifestElement[]; application: ManifestElement[] };
    };
  };
}

function readExportJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8'));
}

function checkSize(label: string, fileNames: string[], maxMegabytes: number): string[] {
  const byteCount = [...new Set(fileNames)]
    .map((fileName) => statSync(path.join(EXPORT_DIRECTORY, fileName)).size)
    .reduce((total, size) => total + size, 0);
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  console.log(`${label}: ${megabytes.toFixed(2)} MB (limit ${maxMegabytes} MB)`);
  return megabytes > maxMegabytes ? [`${label}: ${byteCount} bytes exceed ${maxMegabytes} MB`] : [];
}

function checkExport(platform: string, { bundle, assets }: PlatformExport): string[] {
  const { sources } = readExportJson<{ sources: string[] }>(`${bundle}.map`);
  const assetFileNames = assets.map((asset) => asset.path);
  return [
    ...sources
      .filter((source) => TOOLING_SOURCE_PATTERN.test(source))
      .map((source) => `${platform} bundle contains ${source}`),
    ...checkSize(`${platform} bytecode`, [bundle], MAX_BYTECODE_MEGABYTES),
    ...checkSize(`${platform} assets`, assetFileNames, MAX_ASSET_MEGABYTES),
  ];
}

function introspectNativeConfig(): NativeConfig {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const output = execFileSync(
    process.execPath,
    [expoCli, 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(output)._internal.modResults;
}

function checkNativeConfig({ ios, android }: NativeConfig): string[] {
  const { manifest } = android.manifest;
  const permissions = [
    ...Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    // A blocked permission stays in the manifest as an instruction to remove it when merging.
    ...manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => String(element.$['android:name'])),
  ];
  console.log(`permissions: ${permissions.join(', ')}`);

  const allowBackup = manifest.application[0]?.$['android:allowBackup'];
  return [
    ...permissions
      .filter((permission) => FORBIDDEN_PERMISSION_PATTERN.test(permission))
      .map((permission) => `native config requests ${permission}`),
    ...(allowBackup === 'false' ? [] : [`android:allowBackup is ${allowBackup}, expected false`]),
  ];
}

const { fileMetadata } = readExportJson<{
  fileMetadata: Record<'ios' | 'android', PlatformExport>;
}>('metadata.json');

const failures = [
  ...checkExport('ios', fileMetadata.ios),
  ...checkExport('android', fileMetadata.android),
  ...checkNativeConfig(introspectNativeConfig()),
];

for (const failure of failures) {
  console.error(`FAILED: ${failure}`);
}
process.exitCode = failures.length > 0 ? 1 : 0;
