import { useAtomValue, useSetAtom } from 'jotai';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import type { Playback } from '../../../components/playback/playback';
import type { TimelineAnnotation } from '../../../domain/edit/annotation';
import {
  createAnnotationForm,
  toAnnotationForm,
  validateAnnotationForm,
  type AnnotationForm,
} from '../../../domain/edit/annotationForm';
import type { EventTimeline } from '../../../domain/recording/eventTimeline';
import { isTimeInRange } from '../../../domain/time/timeRange';
import {
  getAnnotationsAtom,
  saveAnnotationAtom,
  setAnnotationDeletedAtom,
} from '../../../storage/edit/annotations';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Sheet } from '../../../ui/Sheet';
import { toastAtom, useRunAction } from '../../../ui/toast';
import { AnnotationFields } from './AnnotationFields';
import { AnnotationList } from './AnnotationList';

/** A null `annotationId` adds an annotation at the playhead. */
export type AnnotationSelection = { annotationId: string | null };

type AnnotationSheetProps = {
  timeline: EventTimeline;
  playback: Playback;
  /** Null closes the sheet. */
  selection: AnnotationSelection | null;
  /** The side that is away from the main video, where that is not the bottom. */
  dockedSide?: 'left' | 'right';
  onClose: () => void;
};

type Draft = AnnotationSelection & {
  initialForm: AnnotationForm;
  form: AnnotationForm;
  areErrorsShown: boolean;
  /** The list replaces the fields, so that the sheet stays below the video. */
  isListShown: boolean;
};

function createDraft(annotationId: string | null, form: AnnotationForm): Draft {
  return { annotationId, initialForm: form, form, areErrorsShown: false, isListShown: false };
}

export function AnnotationSheet({
  timeline,
  playback,
  selection,
  dockedSide,
  onClose,
}: AnnotationSheetProps): ReactNode {
  const annotations = useAtomValue(getAnnotationsAtom(timeline));
  const saveAnnotation = useSetAtom(saveAnnotationAtom);
  const setAnnotationDeleted = useSetAtom(setAnnotationDeletedAtom);
  const showToast = useSetAtom(toastAtom);
  const runAction = useRunAction();
  const isVisible = selection !== null;

  function createSelectedDraft(): Draft {
    const annotation = annotations.find(({ id }) => id === selection?.annotationId);
    if (annotation) return createDraft(annotation.id, toAnnotationForm(annotation));
    return createDraft(null, createAnnotationForm(playback.getEventTimeMs(), timeline.durationMs));
  }

  // The draft outlives `selection`, so the sheet keeps its content while it slides out.
  const [draft, setDraft] = useState(createSelectedDraft);
  const [wasVisible, setWasVisible] = useState(isVisible);
  const [pendingExit, setPendingExit] = useState<{ exit: () => void } | null>(null);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) setDraft(createSelectedDraft());
  }
  useEffect(() => {
    if (isVisible) playback.pause();
  }, [isVisible, playback]);

  const { annotationId, form, initialForm, isListShown } = draft;
  const result = validateAnnotationForm(form, timeline.durationMs);

  function confirmExit(exit: () => void): void {
    if (JSON.stringify(form) === JSON.stringify(initialForm)) exit();
    else setPendingExit({ exit });
  }

  function editAnnotation(annotation: TimelineAnnotation): void {
    setDraft(createDraft(annotation.id, toAnnotationForm(annotation)));
    playback.seek(annotation.startMs);
  }

  async function saveDraft(): Promise<void> {
    if (result.status === 'invalid') return setDraft({ ...draft, areErrorsShown: true });
    if (!(await runAction(() => saveAnnotation(timeline, annotationId, result.input)))) return;
    if (!isTimeInRange(playback.getEventTimeMs(), result.input)) playback.seek(result.input.startMs);
    onClose();
  }

  async function deleteAnnotation(id: string): Promise<void> {
    if (!(await runAction(() => setAnnotationDeleted(id, true)))) return;
    const undoDeletion = (): void => void runAction(() => setAnnotationDeleted(id, false));
    showToast({ message: 'Annotation deleted', action: { label: 'Undo', onPress: undoDeletion } });
    onClose();
  }

  const toggleList = (): void => setDraft({ ...draft, isListShown: !isListShown });
  const formTitle = annotationId ? 'Edit annotation' : 'New annotation';
  const formButtons = (
    <ButtonRow>
      {annotationId && (
        <Button
          label="Delete"
          icon={Trash}
          variant="onSheet"
          onPress={() => void deleteAnnotation(annotationId)}
        />
      )}
      {!annotationId && annotations.length > 0 && (
        <Button
          label={`Show all (${annotations.length})`}
          icon={List}
          variant="onSheet"
          onPress={toggleList}
        />
      )}
      <Button label="Save" onPress={() => void saveDraft()} />
    </ButtonRow>
  );

  return (
    <Sheet
      isVisible={isVisible}
      dockedSide={dockedSide}
      isBackdropLight
      title={isListShown ? 'Annotations' : formTitle}
      onClose={() => confirmExit(onClose)}
      footer={isListShown ? <Button label={formTitle} icon={Plus} onPress={toggleList} /> : formButtons}
    >
      {isListShown ? (
        <AnnotationList
          annotations={annotations}
          onSelect={(annotation) => confirmExit(() => editAnnotation(annotation))}
        />
      ) : (
        <AnnotationFields
          form={form}
          errors={result.status === 'invalid' && draft.areErrorsShown ? result.errors : {}}
          durationMs={timeline.durationMs}
          onChange={(changedForm) => setDraft({ ...draft, form: changedForm })}
          onPreviewTime={playback.seek}
          onSubmit={() => void saveDraft()}
        />
      )}
      <ConfirmDialog
        isVisible={pendingExit !== null}
        title="Discard your changes?"
        message="This annotation hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          setPendingExit(null);
          pendingExit?.exit();
        }}
        onCancel={() => setPendingExit(null)}
      />
    </Sheet>
  );
}
