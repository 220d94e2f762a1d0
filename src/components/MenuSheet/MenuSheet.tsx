import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { ListRow } from '../ListRow/ListRow';
import { ScrollContent } from '../ScrollContent/ScrollContent';
import { Sheet } from '../Sheet/Sheet';

interface MenuItem {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isHidden?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  items: MenuItem[];
  /** Also called before the pressed item's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        <View>
          {items
            .filter(item => !item.isHidden)
            .map(item => (
              <ListRow
                key={item.label}
                {...item}
                trailing={null}
                onPress={() => {
                  onClose();
                  item.onPress();
                }}
              />
            ))}
        </View>
      </ScrollContent>
    </Sheet>
  );
}
