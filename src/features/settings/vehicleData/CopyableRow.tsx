import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../services/services';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { useRunAction } from '../../../ui/toast';

export function CopyableRow({ title, text }: { title: string; text: string }): ReactNode {
  const { device } = useServices();
  const runAction = useRunAction();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const isCopied = copiedText === text;

  async function copyText(): Promise<void> {
    if (await runAction(() => device.copyText(text), "Couldn't copy it. Try again.")) setCopiedText(text);
  }

  return (
    <ListRow
      title={title}
      subtitle={text}
      trailing={
        <IconButton
          icon={isCopied ? Check : Copy}
          iconSize={20}
          accessibilityLabel={isCopied ? `${title} copied` : `Copy ${title.toLowerCase()}`}
          onPress={copyText}
        />
      }
    />
  );
}
