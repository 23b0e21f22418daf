import '../../widgets.dart';

abstract class ColorScheme {
  Color get primary;
  Color get onPrimary;
  Color get inversePrimary;
  Color get surface;
}

abstract class TextTheme {
  TextStyle? get displaySmall;
  TextStyle? get headlineMedium;
  TextStyle? get titleMedium;
  TextStyle? get bodyMedium;
}

/// The colors and the typography of an application.
class ThemeData {
  ThemeData({Color? colorSchemeSeed});

  external ColorScheme get colorScheme;
  external TextTheme get textTheme;
}

abstract final class Theme {
  /// The theme of the closest ancestor of [context].
  external static ThemeData of(BuildContext context);
}
