/// An immutable color in ARGB format.
class Color {
  const Color(int value);

  external Color withAlpha(int alpha);
}

/// Offsets on each of the four sides of a box.
class EdgeInsets {
  const EdgeInsets.all(double value);
  const EdgeInsets.symmetric({double vertical = 0, double horizontal = 0});
  const EdgeInsets.only({double left = 0, double top = 0, double right = 0, double bottom = 0});
}

class BorderRadius {
  BorderRadius.circular(double radius);
}

/// How to paint a box.
class BoxDecoration {
  const BoxDecoration({Color? color, BorderRadius? borderRadius});
}

enum FontWeight { normal, bold }

enum TextAlign { left, right, center }

/// How to format and paint text.
class TextStyle {
  const TextStyle({Color? color, double? fontSize, FontWeight? fontWeight});
}
