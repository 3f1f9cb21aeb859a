import { useAtomValue, useSetAtom } from 'jotai';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createBuiltInTemplates } from '../../../domain/edit/builtInTemplates';
import { applyTemplate } from '../../../domain/edit/editStyle';
import { getLayoutName, resolveSlotCameras } from '../../../domain/edit/layout';
import type { ProjectStyle } from '../../../domain/edit/projectStyle';
import { MAX_TEMPLATE_NAME_LENGTH, type Template } from '../../../domain/edit/template';
import { deleteTemplateAtom, renameTemplateAtom, savedTemplatesAtom } from '../../../storage/edit/templates';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { ListSection } from '../../../ui/ListSection';
import { MenuSheet } from '../../../ui/MenuSheet';
import { useRunAction } from '../../../ui/toast';
import type { Editor } from '../useEditor';
import { LayoutDiagram } from './LayoutDiagram';
import { PanelFrame } from './PanelFrame';
import { StyleActions } from './StyleActions';
import { TextSheet } from './TextSheet';

type TemplateDialog = 'menu' | 'rename' | 'delete';

export function TemplatesPanel({ editor }: { editor: Editor }): ReactNode {
  const savedTemplates = useAtomValue(savedTemplatesAtom);
  const renameTemplate = useSetAtom(renameTemplateAtom);
  const deleteTemplate = useSetAtom(deleteTemplateAtom);
  const runAction = useRunAction();
  const [editedTemplate, setEditedTemplate] = useState<Template | null>(null);
  const [openDialog, setOpenDialog] = useState<TemplateDialog | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const handles = editor.project.overlays.flatMap(({ type, text }) =>
    type === 'handle' && text ? [text] : [],
  );

  return (
    <PanelFrame title="Templates" footer={<StyleActions editor={editor} />}>
      {savedTemplates.length > 0 && (
        <ListSection isOnSurface title="Yours">
          {savedTemplates.map((template) => (
            <View key={template.id} style={styles.savedRow}>
              <View style={styles.fill}>
                <TemplateRow
                  editor={editor}
                  name={template.name}
                  description={getLayoutName(template.layoutId)}
                  style={template}
                />
              </View>
              <IconButton
                icon={Ellipsis}
                iconSize={20}
                accessibilityLabel={`Options for ${template.name}`}
                onPress={() => {
                  setEditedTemplate(template);
                  setOpenDialog('menu');
                }}
              />
            </View>
          ))}
        </ListSection>
      )}
      <ListSection
        isOnSurface
        title="Built in"
        footer="A template sets the layout and the overlays. Your trim, speed ranges and masks stay."
      >
        {createBuiltInTemplates(handles).map((template) => (
          <TemplateRow key={template.name} editor={editor} {...template} />
        ))}
      </ListSection>
      {editedTemplate && (
        <>
          <MenuSheet
            isVisible={openDialog === 'menu'}
            title={editedTemplate.name}
            items={[
              { label: 'Rename', icon: Pencil, onPress: () => setOpenDialog('rename') },
              { label: 'Delete', icon: Trash2, isDestructive: true, onPress: () => setOpenDialog('delete') },
            ]}
            onClose={closeDialog}
          />
          <TextSheet
            isVisible={openDialog === 'rename'}
            title="Rename template"
            label="Name"
            initialText={editedTemplate.name}
            maxLength={MAX_TEMPLATE_NAME_LENGTH}
            onSave={(name) => renameTemplate(editedTemplate, name)}
            onClose={closeDialog}
          />
          <ConfirmDialog
            isVisible={openDialog === 'delete'}
            title={`Delete "${editedTemplate.name}"?`}
            message="Videos that use it keep their look. With cloud sync on, it's deleted on your other devices too."
            confirmLabel="Delete"
            isDestructive
            onConfirm={() => {
              closeDialog();
              void runAction(() => deleteTemplate(editedTemplate));
            }}
            onCancel={closeDialog}
          />
        </>
      )}
    </PanelFrame>
  );
}

type TemplateRowProps = { editor: Editor; name: string; description: string; style: ProjectStyle };

function TemplateRow({ editor, name, description, style }: TemplateRowProps): ReactNode {
  const { layoutId, orientation, slotCameras } = style;
  return (
    <ListRow
      type="radio"
      title={name}
      subtitle={description}
      isChecked={JSON.stringify(applyTemplate(editor.project, style)) === JSON.stringify(editor.project)}
      leading={
        <View style={styles.diagram}>
          <View style={orientation === 'portrait' ? styles.portraitDiagram : styles.landscapeDiagram}>
            <LayoutDiagram
              layoutId={layoutId}
              orientation={orientation}
              cameras={resolveSlotCameras(layoutId, slotCameras, editor.timeline.cameras)}
            />
          </View>
        </View>
      }
      onPress={() => editor.commitEdit((project) => applyTemplate(project, style))}
    />
  );
}

const styles = StyleSheet.create({
  savedRow: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  diagram: { width: 72, height: 68, alignItems: 'center', justifyContent: 'center' },
  landscapeDiagram: { width: 72 },
  portraitDiagram: { width: 31 },
});
