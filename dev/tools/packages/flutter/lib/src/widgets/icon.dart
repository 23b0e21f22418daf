import '../painting.dart';
import 'framework.dart';

class IconData {
  const IconData(String name);
}

/// A glyph from an icon font.
class Icon extends Widget {
  const Icon(IconData? icon, {super.key, double? size, Color? color, String? semanticLabel});
}
