import 'framework.dart';

/// Detects gestures on its child.
class GestureDetector extends Widget {
  GestureDetector({super.key, VoidCallback? onTap, Widget? child});
}
