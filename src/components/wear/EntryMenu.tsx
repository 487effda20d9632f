import { useDialogs } from '../overlays/useDialogs';
import { IconButton } from '../ui/IconButton';

export interface EntryActions {
  onEdit(): void;
  onDelete(): void;
}

export function EntryMenu({
  title,
  onEdit,
  onDelete,
}: EntryActions & { title: string }) {
  const { choose } = useDialogs();

  const showMenu = async () => {
    const action = await choose({
      title,
      items: [
        { value: onEdit, label: 'Edit', icon: 'pencil-outline' },
        {
          value: onDelete,
          label: 'Delete',
          icon: 'trash-can-outline',
          danger: true,
        },
      ],
    });
    action?.();
  };

  return (
    <IconButton
      label={`Options for ${title}`}
      icon="dots-vertical"
      onPress={showMenu}
    />
  );
}
