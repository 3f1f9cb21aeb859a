import { useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import type { Account } from '../../../../protocol/account';
import { createUploadKeyAtom, revokeUploadKeyAtom } from '../../../storage/vehicleData/vehicleDataSession';
import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { ListSection } from '../../../ui/ListSection';
import { ConfirmedRequestRow } from '../ConfirmedRequestRow';
import { useToastedRequest } from '../useBackendRequest';
import { useInstantFormatter } from '../useInstantFormatter';
import { CopyableRow } from './CopyableRow';

export function LoggerSection({ account, uploadUrl }: { account: Account; uploadUrl: string }): ReactNode {
  const createUploadKey = useSetAtom(createUploadKeyAtom);
  const revokeUploadKey = useSetAtom(revokeUploadKeyAtom);
  const formatInstant = useInstantFormatter();
  const { isPending, runRequest } = useToastedRequest();
  const [newUploadKey, setNewUploadKey] = useState<string | null>(null);
  const { uploadKeyCreatedAt, lastSnapshotReceivedAt } = account;

  return (
    <>
      <ListSection
        title="Your logger"
        footer={
          newUploadKey
            ? "Copy the key into your logger now. It isn't shown again once you leave this screen."
            : "Your logger sends the car's data to this address with an upload key. The key can't read anything."
        }
      >
        <ListRow
          title="Last snapshot received"
          subtitle={lastSnapshotReceivedAt === null ? 'None yet' : formatInstant(lastSnapshotReceivedAt)}
        />
        <CopyableRow title="Upload address" text={uploadUrl} />
        {newUploadKey && <CopyableRow title="Upload key" text={newUploadKey} />}
        {!newUploadKey && uploadKeyCreatedAt !== null && (
          <ListRow title="Upload key" subtitle={`Created: ${formatInstant(uploadKeyCreatedAt)}`} />
        )}
        {uploadKeyCreatedAt !== null && (
          <ConfirmedRequestRow
            title="Revoke upload key"
            confirmation={{
              title: 'Revoke the upload key?',
              message: "Your logger can't upload until you give it a new key. What it has uploaded stays.",
              confirmLabel: 'Revoke',
            }}
            sendRequest={() => revokeUploadKey().then(() => setNewUploadKey(null))}
          />
        )}
      </ListSection>
      {uploadKeyCreatedAt === null && (
        <Button
          variant="secondary"
          label="Create upload key"
          isLoading={isPending}
          onPress={() => void runRequest(() => createUploadKey().then(setNewUploadKey))}
        />
      )}
    </>
  );
}
