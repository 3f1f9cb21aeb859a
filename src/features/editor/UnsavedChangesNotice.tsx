import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/tokens';
import type { Editor } from './useEditor';

/** After a failed write, offers a retry and asks before the editor closes. */
export function UnsavedChangesNotice({ editor }: { editor: Editor }): ReactNode {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(editor.hasUnsavedChanges, ({ data }) => setPendingAction(data.action));
  if (!editor.hasUnsavedChanges) return null;
  return (
    <>
      <Notice
        icon={TriangleAlert}
        title="Your changes aren't saved"
        action={{ label: 'Try again', onPress: () => void editor.saveProject() }}
        style={styles.notice}
      />
      <ConfirmDialog
        isVisible={pendingAction !== null}
        title="Leave without saving?"
        message="Your latest changes couldn't be saved. Free up some space, then tap Try again."
        confirmLabel="Leave"
        cancelLabel="Stay"
        isDestructive
        onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
        onCancel={() => setPendingAction(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.row, marginBottom: spacing.card } });
