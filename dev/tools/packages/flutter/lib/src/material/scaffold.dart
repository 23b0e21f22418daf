import '../../widgets.dart';
import 'theme.dart';

/// An application that uses Material Design.
class MaterialApp extends Widget {
  const MaterialApp({
    super.key,
    String? title,
    ThemeData? theme,
    bool debugShowCheckedModeBanner = true,
    Widget? home,
  });
}

/// The basic layout of a Material Design screen.
class Scaffold extends Widget {
  const Scaffold({super.key, AppBar? appBar, Widget? body, Widget? floatingActionButton, Color? backgroundColor});
}

/// The bar at the top of a [Scaffold].
class AppBar extends Widget {
  AppBar({
    super.key,
    Widget? leading,
    Widget? title,
    List<Widget>? actions,
    Color? backgroundColor,
    bool? centerTitle,
  });
}
