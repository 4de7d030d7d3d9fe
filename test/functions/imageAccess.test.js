import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { addSeconds } from 'date-fns/addSeconds';
import express from 'express';
import sharp from 'sharp';
import { seedUser } from '../../dev/seed/seedAccounts.js';
import { getImageId, IMAGE_TOKEN_HEADER } from '../../functions/domain/images.js';
import { LIMITS } from '../../functions/domain/limits.js';
import { serveImage } from '../../functions/images/definitions.js';
import { addCameraMetadata, createIdPhoto } from '../support/sampleImages.js';
import { createTestContext } from '../support/testContext.js';
import { createApproval, seedApplicant, seedVerifier } from '../support/verification.js';

const context = createTestContext();

let server, verifier, provider, submission;
beforeAll(async () => {
  server = express()
    .use('/api-serveImage', (request, response) => serveImage.run(context, { request, response }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.config.functionsUrl = `http://127.0.0.1:${server.address().port}`;
  verifier = await seedVerifier(context);
  ({ provider, submission } = await seedApplicant(context));
});
afterAll(() => {
  server.close();
  server.closeAllConnections();
});

const requestLinks = async (user) =>
  (await context.callAs(user, 'openSubmission', { submissionId: submission.id })).links;
const fetchLink = ({ url, token }) => fetch(url, { headers: token ? { [IMAGE_TOKEN_HEADER]: token } : {} });
const fetchStatus = async (link) => (await fetchLink(link)).status;
const createUnsignedLink = (imageUrl) => ({
  url: `${context.config.functionsUrl}/api-serveImage/${imageUrl}`,
});
const uploadAs = (user, purpose, bytes) =>
  context.callAs(user, 'uploadImage', { purpose, base64: bytes.toString('base64') });

const runRoleCommand = (...args) =>
  promisify(execFile)(
    process.execPath,
    ['functions/scripts/setVerifierRole.js', ...args, '--project', context.db.projectId],
    { env: process.env },
  );

describe('identity images', () => {
  test('a link serves the image with no-store, for 5 minutes', async () => {
    const issuedAt = context.setNow(new Date());
    const { idImage } = await requestLinks(verifier);
    context.setNow(addSeconds(issuedAt, 299));
    const response = await fetchLink(idImage);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-type': 'image/jpeg',
    });
    expect(await sharp(Buffer.from(await response.arrayBuffer())).metadata()).toMatchObject({ width: 1200 });
    context.setNow(addSeconds(issuedAt, 300));
    expect(await fetchStatus(idImage)).toBe(403);
    expect(await fetchStatus((await requestLinks(verifier)).idImage)).toBe(200);
    expect(context.logEntries).toEqual([]);
  });

  test('an altered link is refused', async () => {
    const { idImage, selfie } = await requestLinks(verifier);
    const [signature, expiresAtMs] = idImage.token.split('.');
    const alteredTokens = [
      undefined,
      selfie.token,
      idImage.token.slice(2),
      idImage.token.replace(signature, '0'.repeat(64)),
      idImage.token.replace(expiresAtMs, Number(expiresAtMs) + 1),
      idImage.token.replace(verifier.id, (await seedVerifier(context)).id),
    ];
    for (const token of alteredTokens) expect(await fetchStatus({ ...idImage, token })).toBe(403);
    expect(await fetchStatus(createUnsignedLink(`photos/${getImageId(submission.idImageUrl)}`))).toBe(404);
  });

  test('the provider gets no link to their own images', async () => {
    await expect(requestLinks(provider)).rejects.toMatchObject({ code: 'role-required' });
  });
});

describe('the setVerifierRole command', () => {
  test('granting and revoking take effect at once, also on links already issued', async () => {
    const user = await seedUser(context);
    await runRoleCommand('grant', user.email.toUpperCase());
    const { selfie } = await requestLinks(user);
    expect(await fetchStatus(selfie)).toBe(200);

    await runRoleCommand('revoke', user.email);
    expect(await fetchStatus(selfie)).toBe(403);
    await expect(requestLinks(user)).rejects.toMatchObject({ code: 'role-required' });
    await expect(context.callAs(user, 'decideSubmission', createApproval(submission))).rejects.toMatchObject({
      code: 'role-required',
    });
    const entries = (await context.readCollection('verificationAuditLog')).filter(
      ({ verifierId }) => verifierId === user.id,
    );
    expect(entries.map(({ action }) => action).sort()).toEqual(['role_granted', 'role_revoked', 'viewed']);
  });

  test('an unknown email fails with one line', async () => {
    await expect(runRoleCommand('grant', 'nobody@example.com')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^No account has this email.*\n$/),
    });
  });
});

describe('uploadImage', () => {
  test('a public photo is served upright, cacheable and without its metadata', async () => {
    const original = await createIdPhoto('Sam Rivera', addCameraMetadata);
    expect(original.includes('PRIVATE-OWNER')).toBe(true);
    const { imageUrl } = await uploadAs(await seedUser(context), 'public', original);
    const response = await fetchLink(createUnsignedLink(imageUrl));
    const bytes = Buffer.from(await response.arrayBuffer());
    const { width, height, exif, icc, xmp, orientation } = await sharp(bytes).metadata();
    expect({ width, height, exif, icc, xmp, orientation }).toEqual({ width: 800, height: 560 });
    expect(bytes.includes('PRIVATE-OWNER')).toBe(false);
    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  test('accepts 10 MB and refuses one byte more', async () => {
    const photo = await createIdPhoto('Sam Rivera');
    const uploadPaddedImage = (byteCount) =>
      uploadAs(provider, 'identity', Buffer.concat([photo], byteCount));
    await expect(uploadPaddedImage(LIMITS.uploadBytes)).resolves.toMatchObject({ qualityFlags: [] });
    await expect(uploadPaddedImage(LIMITS.uploadBytes + 1)).rejects.toMatchObject({
      code: 'image-too-many-bytes',
    });
  });

  test('only a provider uploads identity images', async () => {
    await expect(
      uploadAs(await seedUser(context), 'identity', await createIdPhoto('Sam Rivera')),
    ).rejects.toMatchObject({ code: 'role-required' });
  });
});
