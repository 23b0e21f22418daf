import type { LucideIcon } from 'lucide-react-native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Image from 'lucide-react-native/icons/image';
import List from 'lucide-react-native/icons/list';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Rows3 from 'lucide-react-native/icons/rows-3';
import SquareMousePointer from 'lucide-react-native/icons/square-mouse-pointer';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Type from 'lucide-react-native/icons/type';

import type { WidgetType } from '@/services/sketch/SketchNode';

export const widgetIcons: Record<WidgetType, LucideIcon> = {
  Column: Rows3,
  Row: Columns3,
  Text: Type,
  Button: SquareMousePointer,
  Image,
  List,
  TextField: TextCursorInput,
  AppBar: PanelTop,
};
