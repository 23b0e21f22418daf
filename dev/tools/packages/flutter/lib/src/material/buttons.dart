import '../../widgets.dart';

/// A button that hovers over the content and promotes the screen's primary action.
class FloatingActionButton extends Widget {
  const FloatingActionButton({super.key, required VoidCallback? onPressed, String? tooltip, Widget? child});
}

/// A button with a raised surface.
class ElevatedButton extends Widget {
  const ElevatedButton({super.key, required VoidCallback? onPressed, required Widget? child});
}

/// A button without a border or a fill.
class TextButton extends Widget {
  const TextButton({super.key, required VoidCallback? onPressed, required Widget child});
}

/// A button that shows only an icon.
class IconButton extends Widget {
  const IconButton({super.key, required VoidCallback? onPressed, String? tooltip, required Widget icon});
}
