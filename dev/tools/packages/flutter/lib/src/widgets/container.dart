import '../painting.dart';
import 'framework.dart';

/// Paints, positions and sizes its child.
class Container extends Widget {
  Container({
    super.key,
    EdgeInsets? padding,
    EdgeInsets? margin,
    Color? color,
    BoxDecoration? decoration,
    double? width,
    double? height,
    Widget? child,
  });
}

/// A [Container] that changes its values gradually.
class AnimatedContainer extends Widget {
  AnimatedContainer({super.key, required Duration duration, BoxDecoration? decoration, Widget? child});
}
