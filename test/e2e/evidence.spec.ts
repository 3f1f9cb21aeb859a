import { readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { renderSummary } from '../../src/domain/evidence/summary/renderSummary';
import { CAMERAS } from '../../src/domain/recording/camera';
import { buildClip } from '../builders/buildClip';
import { buildSummaryData } from '../builders/buildSummaryData';
import { buildTrack } from '../builders/buildTelemetry';
import { readPictureCodes } from '../builders/readPictureCode';
import { FOUR_CAMERAS, writeEvent } from '../builders/writeDrive';
import { verifyChecksums } from '../support/readZip';
import {
  dragRangeHandle,
  getCreateButton,
  holdWrites,
  listTemporaryFiles,
  openEvidence,
  shareEvidence,
} from './support/evidence';
import { openExportedVideo } from './support/exportedVideo';
import { expect, test } from './support/fixtures';
import { importDrive, openEvent } from './support/importDrive';
import type { App } from './support/launchApp';
import { getButton, pausePlayback } from './support/player';
import { addAnnotation } from './support/study';

const TAG = { tag: '@evidence' };

async function openEvidenceOfDrive(app: App, driveDirectory: string, mode: 'copy' | 'link' = 'copy') {
  await importDrive(app, driveDirectory, mode);
  await openEvent(app);
  await openEvidence(app);
}

async function toggleCameras(app: App, labels: string[]) {
  await getButton(app, /^Cameras/).click();
  for (const name of labels) await app.page.getByRole('checkbox', { name }).click();
  await getButton(app, 'Done').click();
}

async function countPrintedPages(page: Page, format: 'A4' | 'Letter') {
  return (await page.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g)!.length;
}

test(
  'shares the chosen time and cameras as a ZIP file that verifies',
  TAG,
  async ({ app, driveDirectory }) => {
    const { directory } = writeEvent(driveDirectory, {
      kind: 'saved',
      cameras: FOUR_CAMERAS,
      segmentDurationsMs: [4000, 4000, 4000],
      triggerEventTimeMs: 9000,
      telemetry: (timeMs) => (timeMs < 7000 ? { speedKph: 54 } : { speedKph: 18, ay: timeMs < 8000 ? 6 : 0 }),
    });
    await importDrive(app, driveDirectory);
    await openEvent(app);
    await pausePlayback(app);
    await addAnnotation(app, { name: '=1+1 <b>van</b>', start: '0:07', end: '0:09' });
    await openEvidence(app);
    await dragRangeHandle(app, 'start', 0.45);
    await toggleCameras(app, ['Left repeater', 'Right repeater']);
    await expect(app.page.getByText('Originals contain your position and speed.')).toBeVisible();
    await expect(getCreateButton(app)).toHaveText(/ · \d+ KB$/);

    const { fileName, contents } = await shareEvidence(app);

    expect(fileName).toBe('Dashcam_evidence_2026-11-15_09-00-05.zip');
    const originalNames = ['04-back', '04-front', '08-back', '08-front']
      .map((suffix) => `2026-11-15_09-00-${suffix}.mp4`)
      .concat('event.json');
    const hashedPaths = [
      ...originalNames.map((name) => `originals/${name}`),
      'summary.html',
      'telemetry.csv',
    ];
    expect(Object.keys(contents).sort()).toEqual(['SHA256SUMS.txt', ...hashedPaths]);
    expect(verifyChecksums(contents)).toEqual(hashedPaths);
    for (const name of originalNames) {
      expect(contents[`originals/${name}`].equals(readFileSync(path.join(directory, name)))).toBe(true);
    }
    const rows = Papa.parse(contents['telemetry.csv'].toString(), { header: true }).data;
    expect(rows.find((row) => row['Time (car clock)'] === '2026-11-15T09:00:08.000')).toMatchObject({
      'Speed (km/h)': '18',
      Annotations: "'=1+1 <b>van</b>",
    });

    const summaryPage = await app.page.context().newPage();
    await summaryPage.setContent(contents['summary.html'].toString());
    for (const text of [
      'Broadway, Oakland',
      'Honk (Saved)',
      'peak 0.61 g',
      '=1+1 <b>van</b>',
      'TESLADRIVE-',
    ]) {
      await expect(summaryPage.locator('body')).toContainText(text);
    }
    await expect(summaryPage.getByRole('img', { name: 'Speed in km/h over time' })).toBeVisible();
    const [picture] = readPictureCodes(await summaryPage.locator('img').screenshot());
    expect([picture.camera, Math.round(picture.eventTimeMs / 100)]).toEqual(['front', 90]);
  },
);

test('adds an unmirrored, real-time viewing copy', TAG, async ({ app, driveDirectory }) => {
  writeEvent(driveDirectory, { cameras: ['front', 'back'], segmentDurationsMs: [2000] });
  await importDrive(app, driveDirectory);
  await openEvent(app);
  await getButton(app, 'More').click();
  await app.page.getByText('Mirror rear cameras').click();
  await openEvidence(app);
  await app.page.getByRole('switch', { name: 'Viewing copy' }).click();

  const { contents } = await shareEvidence(app);

  expect(verifyChecksums(contents)).toContain('viewing-copy.mp4');
  const video = await openExportedVideo(app, contents['viewing-copy.mp4']);
  expect(video.durationMs).toBeCloseTo(2000);
  const frame = await video.readFrame(1500);
  const pictures = readPictureCodes(frame).map(({ camera, eventTimeMs, isMirrored }) => {
    return [camera, Math.round(eventTimeMs / 100), isMirrored];
  });
  expect(pictures.sort()).toEqual([
    ['back', 15, false],
    ['front', 15, false],
  ]);
});

test('shares a video from Photos', TAG, async ({ app }) => {
  const buffer = buildClip();
  await getButton(app, /^Photos/).click();
  const fileChooser = app.page.waitForEvent('filechooser');
  await getButton(app, 'Choose videos').click();
  await (await fileChooser).setFiles({ name: 'witness 1.mp4', buffer, mimeType: 'video/mp4' });
  await openEvent(app);
  await openEvidence(app);

  const { contents } = await shareEvidence(app);

  expect(verifyChecksums(contents)).toEqual(['originals/witness_1.mp4', 'summary.html']);
  expect(contents['originals/witness_1.mp4'].equals(buffer)).toBe(true);
});

test('keeps the selection while the drive is unplugged', TAG, async ({ app, driveDirectory }) => {
  writeEvent(driveDirectory, { cameras: ['front', 'back'] });
  await openEvidenceOfDrive(app, driveDirectory, 'link');
  await toggleCameras(app, ['Front']);
  renameSync(driveDirectory, `${driveDirectory}-unplugged`);
  await getCreateButton(app).click();
  await expect(app.page.getByRole('heading', { name: 'Connect the drive' })).toBeVisible();
  renameSync(`${driveDirectory}-unplugged`, driveDirectory);
  await getButton(app, 'Try again').click();

  const { contents } = await shareEvidence(app);

  expect(verifyChecksums(contents).filter((name) => name.endsWith('.mp4'))).toEqual([
    'originals/2026-11-15_09-00-00-back.mp4',
  ]);
});

test(
  'leaves no file after a cancellation, an unshared package or a kill',
  TAG,
  async ({ app, driveDirectory }) => {
    writeEvent(driveDirectory, { cameras: ['front', 'back'] });
    await openEvidenceOfDrive(app, driveDirectory);

    const releaseWrites = holdWrites(app, 'temporary/evidence');
    await getCreateButton(app).click();
    await expect(app.page.getByText('Packing the files')).toBeVisible();
    await getButton(app, 'Cancel').click();
    releaseWrites();
    await expect.poll(() => listTemporaryFiles(app)).toEqual([]);

    await getCreateButton(app).click();
    await getButton(app, 'Change selection').click();
    await expect.poll(() => listTemporaryFiles(app)).toEqual([]);

    const releaseKilledWrites = holdWrites(app, 'temporary/evidence');
    await getCreateButton(app).click();
    await expect(app.page.getByText('Packing the files')).toBeVisible();
    expect(listTemporaryFiles(app)).not.toEqual([]);
    await app.relaunch();
    await expect.poll(() => listTemporaryFiles(app)).toEqual([]);
    releaseKilledWrites();
  },
);

test('says how much space to free', TAG, async ({ app, driveDirectory }) => {
  writeEvent(driveDirectory, { cameras: ['front', 'back'] });
  await importDrive(app, driveDirectory);
  app.faults.capacity = { availableBytes: 100_000, totalBytes: 128e9 };
  await openEvent(app);

  await openEvidence(app);

  await expect(app.page.getByText(/^Free up \d+ KB on this phone/)).toBeVisible();
  await expect(getCreateButton(app)).toBeDisabled();
});

for (const hasTelemetry of [true, false]) {
  test(
    `prints the fullest summary ${hasTelemetry ? 'with' : 'without'} telemetry on one page`,
    TAG,
    async ({ page }) => {
      const longText = 'Wide Wharf Way '.repeat(14);
      const { info, files } = buildSummaryData();
      await page.setViewportSize({ width: 640, height: 480 });
      const jpegBase64 = (await page.screenshot({ type: 'jpeg' })).toString('base64');
      const data = buildSummaryData({
        track: buildTrack(hasTelemetry ? 60_000 : 0, (timeMs) => ({ ay: timeMs % 6000 < 1000 ? 6 : 0 })),
        annotations: Array.from({ length: 30 }, (_, index) => {
          const startMs = index * 2000;
          return { id: `${index}`, name: 'W'.repeat(40), color: '#FFFFFF', startMs, endMs: startMs + 1000 };
        }),
        info: { ...info!, city: longText, street: longText, reason: longText },
        origins: [{ kind: 'cloud', name: longText }],
        cameras: CAMERAS,
        files: (['damagedOriginal', 'repairedCopy', 'eventJson'] as const).map((role) => ({
          ...files[0],
          role,
        })),
        missingFileCount: 12,
        hasViewingCopy: true,
        picture: { jpegBase64, camera: 'front', eventTimeMs: 0 },
      });

      await page.setContent(renderSummary(data));

      expect([await countPrintedPages(page, 'A4'), await countPrintedPages(page, 'Letter')]).toEqual([1, 1]);
    },
  );
}
