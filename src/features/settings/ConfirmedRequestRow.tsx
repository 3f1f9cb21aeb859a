import { useState, type ComponentProps, type ReactNode } from 'react';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { useToastedRequest } from './useBackendRequest';

type ConfirmedRequestRowProps = Omit<ComponentProps<typeof ListRow>, 'onPress'> & {
  confirmation: { title: string; message: string; confirmLabel: string };
  sendRequest: () => Promise<unknown>;
};

/** A row that asks before it sends a request that cannot be undone. */
export function ConfirmedRequestRow({
  confirmation,
  sendRequest,
  ...rowProps
}: ConfirmedRequestRowProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { isPending, runRequest } = useToastedRequest();
  return (
    <>
      <ListRow type="destructive" {...rowProps} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        {...confirmation}
        isVisible={isConfirming}
        isDestructive
        isLoading={isPending}
        onConfirm={() => void runRequest(sendRequest).then(() => setIsConfirming(false))}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
