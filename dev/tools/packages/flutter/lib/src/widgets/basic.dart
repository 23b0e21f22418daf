import '../painting.dart';
import 'framework.dart';

enum MainAxisSize { min, max }

enum MainAxisAlignment { start, end, center, spaceBetween, spaceAround, spaceEvenly }

enum CrossAxisAlignment { start, end, center, stretch }

/// Centers its child within itself.
class Center extends Widget {
  const Center({super.key, Widget? child});
}

/// Insets its child by [padding].
class Padding extends Widget {
  const Padding({super.key, required EdgeInsets padding, Widget? child});
}

/// Insets its child to avoid the system's bars.
class SafeArea extends Widget {
  const SafeArea({super.key, EdgeInsets? minimum, required Widget child});
}

/// A box with a specified size.
class SizedBox extends Widget {
  const SizedBox({super.key, double? width, double? height, Widget? child});
}

/// Makes a child of a [Row] or a [Column] fill the available space.
class Expanded extends Widget {
  const Expanded({super.key, int flex = 1, required Widget child});
}

abstract class Flex extends Widget {
  const Flex({
    super.key,
    this.mainAxisAlignment = MainAxisAlignment.start,
    this.mainAxisSize = MainAxisSize.max,
    this.crossAxisAlignment = CrossAxisAlignment.center,
    this.spacing = 0,
    this.children = const [],
  });

  final MainAxisAlignment mainAxisAlignment;
  final MainAxisSize mainAxisSize;
  final CrossAxisAlignment crossAxisAlignment;
  final double spacing;
  final List<Widget> children;
}

/// Displays its children in a vertical array.
class Column extends Flex {
  const Column({
    super.key,
    super.mainAxisAlignment,
    super.mainAxisSize,
    super.crossAxisAlignment,
    super.spacing,
    super.children,
  });
}

/// Displays its children in a horizontal array.
class Row extends Flex {
  const Row({
    super.key,
    super.mainAxisAlignment,
    super.mainAxisSize,
    super.crossAxisAlignment,
    super.spacing,
    super.children,
  });
}
