import type { FormFields } from '../../../components/forms/useDraft';
import {
  IdentityFields,
  NoteFields,
  TagFields,
} from '../../../components/perfume/PerfumeFields';
import { Notice } from '../../../components/ui/Notice';
import { Column } from '../../../components/ui/Stack';
import { Heading, Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import type { PerfumeValues } from '../../../domain/forms/values';
import { useAppDispatch } from '../../../state/hooks';
import {
  previewEdited,
  type Preview,
} from '../../../state/slices/importerSlice';

const TITLE = 'Check the details';

export function PreviewFields({ values, warnings }: Preview) {
  const dispatch = useAppDispatch();
  const form: FormFields<PerfumeValues> = {
    values,
    errors: {},
    change: patch => dispatch(previewEdited(patch)),
  };
  useAnnouncement(TITLE);

  return (
    <>
      <Column>
        <Heading variant="title">{TITLE}</Heading>
        <Text variant="detail" color="muted">
          Your rating and memory come next.
        </Text>
      </Column>
      {warnings.map((warning, index) => (
        <Notice key={index} tone="warning" message={warning} />
      ))}
      <IdentityFields {...form} />
      <NoteFields {...form} />
      <TagFields {...form} />
    </>
  );
}
