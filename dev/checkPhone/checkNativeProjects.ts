import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../paths';
import { CHECK_ENVIRONMENT, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'config', 'modules', 'src'];

/** Text that a file contains and lacks, compared without the whitespace between tags. */
type FileExpectation = { filePath: string; required: string[]; forbidden?: string[] };

const describeBlockedPermission = (name: string): string =>
  `"android.permission.${name}" tools:node="remove"`;

const FILE_EXPECTATIONS: FileExpectation[] = [
  {
    filePath: 'ios/DashcamViewer/Info.plist',
    required: [
      `<key>BGTaskSchedulerPermittedIdentifiers</key><array><string>${CHECK_ENVIRONMENT.APP_IDENTIFIER}.export.*<`,
      '<key>NSAllowsArbitraryLoads</key><false/>',
      '<key>NSAllowsLocalNetworking</key><true/>',
      '<key>NSBonjourServices</key><array><string>_http._tcp<',
      '<key>NSLocalNetworkUsageDescription</key><string>Find your dashcam hub',
      '<key>NSPhotoLibraryAddUsageDescription</key><string>Save exported videos',
      '<key>NSPhotoLibraryUsageDescription</key><string>Import the videos',
      '<key>UIBackgroundModes</key><array><string>processing</string></array>',
      '<key>UIUserInterfaceStyle</key><string>Dark<',
      'UIInterfaceOrientationLandscapeLeft',
    ],
    forbidden: ['NSCameraUsage', 'NSMicrophoneUsage', 'NSFaceIDUsage', 'NSLocation', 'AppGroupIdentifier'],
  },
  {
    filePath: 'ios/DashcamViewer/PrivacyInfo.xcprivacy',
    required: [
      'CategoryDiskSpace',
      'CategoryFileTimestamp',
      'TypeEmailAddress',
      'NSPrivacyTracking</key><false/>',
    ],
  },
  { filePath: 'ios/DashcamViewer.xcodeproj/project.pbxproj', required: ['TARGETED_DEVICE_FAMILY = "1,2"'] },
  {
    filePath: 'android/app/src/main/AndroidManifest.xml',
    required: [
      '"android.permission.ACCESS_LOCAL_NETWORK"/>',
      '"com.android.vending.BILLING"/>',
      'android:allowBackup="false"',
      'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"',
      'android:usesCleartextTraffic="true"',
      'android:screenOrientation="unspecified"',
      `"com.google.android.geo.API_KEY" android:value="${CHECK_ENVIRONMENT.GOOGLE_MAPS_API_KEY}"`,
      ...['CAMERA', 'RECORD_AUDIO', 'READ_EXTERNAL_STORAGE'].map(describeBlockedPermission),
    ],
    forbidden: ['READ_MEDIA_VIDEO', 'READ_MEDIA_IMAGES', '_LOCATION'],
  },
  {
    // Gradle merges this manifest into the app's.
    filePath: 'modules/video-exporter/android/src/main/AndroidManifest.xml',
    required: [
      'android:foregroundServiceType="dataSync|mediaProcessing"',
      'permission.FOREGROUND_SERVICE"',
      'permission.FOREGROUND_SERVICE_DATA_SYNC"',
      'permission.FOREGROUND_SERVICE_MEDIA_PROCESSING"',
      'permission.POST_NOTIFICATIONS"',
      'permission.WAKE_LOCK"',
    ],
  },
];

function findViolations(projectDirectory: string, expectation: FileExpectation): string[] {
  const { filePath, required, forbidden = [] } = expectation;
  const content = readFileSync(path.join(projectDirectory, filePath), 'utf8').replace(/>\s+</g, '><');
  return [
    ...required.filter((text) => !content.includes(text)).map((text) => `${filePath} lacks ${text}`),
    ...forbidden.filter((text) => content.includes(text)).map((text) => `${filePath} contains ${text}`),
  ];
}

/** Generates both native projects in a copy, because prebuild writes into its project. Returns the violations. */
export async function checkNativeProjects(projectDirectory: string): Promise<string[]> {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  await runExpo(['prebuild', projectDirectory, '--no-install']);
  return FILE_EXPECTATIONS.flatMap((expectation) => findViolations(projectDirectory, expectation));
}
