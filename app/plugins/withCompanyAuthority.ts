import { X509Certificate } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

/** These settings replace the manifest's own, which lets debug builds reach Metro by http. */
const ALLOWS_HTTP = { main: false, debug: true, debugOptimized: true };

const networkSettings = (allowsHttp: boolean) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="@raw/company_authority" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** Written out afresh, so that a private key in the same file never reaches the app. */
function readCertificate(path: string) {
  try {
    return new X509Certificate(readFileSync(path)).toString();
  } catch (cause) {
    throw new Error(`COMPANY_CA must name a certificate file, and ${path} is not one.`, { cause });
  }
}

/**
 * Android apps do not trust an authority that the user or the company has installed. With
 * COMPANY_CA set to its certificate, this build does.
 */
const withCompanyAuthority: ConfigPlugin = (config) => {
  if (!process.env.COMPANY_CA) return config;
  const certificate = readCertificate(process.env.COMPANY_CA);

  const withFiles = withDangerousMod(config, [
    'android',
    (project) => {
      const write = (path: string, text: string) => {
        const file = join(project.modRequest.platformProjectRoot, 'app/src', path);
        mkdirSync(dirname(file), { recursive: true });
        writeFileSync(file, text);
      };
      write('main/res/raw/company_authority.pem', certificate);
      for (const [variant, allowsHttp] of Object.entries(ALLOWS_HTTP))
        write(`${variant}/res/xml/network_security.xml`, networkSettings(allowsHttp));
      return project;
    },
  ]);

  return withAndroidManifest(withFiles, (manifest) => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    $['android:networkSecurityConfig'] = '@xml/network_security';
    return manifest;
  });
};

export default withCompanyAuthority;
