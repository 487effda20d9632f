import { useAppNavigation } from '../../../components/navigation/routes';
import type { ButtonLook } from '../../../components/ui/buttonLooks';
import { IconButton } from '../../../components/ui/IconButton';
import type { ShareSubject } from '../../../domain/share/subject';

interface Props {
  title: string;
  subject: ShareSubject;
  look?: ButtonLook;
}

export function ShareButton({ title, subject, look }: Props) {
  const { navigate } = useAppNavigation();
  return (
    <IconButton
      label={`Share ${title.toLowerCase()}`}
      icon="share-variant-outline"
      look={look}
      onPress={() => navigate('Share', { subject })}
    />
  );
}
