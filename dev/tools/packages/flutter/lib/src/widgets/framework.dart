typedef VoidCallback = void Function();

abstract class Key {
  const Key();
}

/// The location of a widget in the widget tree.
abstract class BuildContext {}

/// An immutable description of part of a user interface.
abstract class Widget {
  const Widget({this.key});

  final Key? key;
}

/// A widget that has no mutable state.
abstract class StatelessWidget extends Widget {
  const StatelessWidget({super.key});

  Widget build(BuildContext context);
}

/// A widget that has mutable state.
abstract class StatefulWidget extends Widget {
  const StatefulWidget({super.key});

  State createState();
}

/// The logic and the internal state of a [StatefulWidget].
abstract class State<T extends StatefulWidget> {
  external T get widget;
  external BuildContext get context;
  external bool get mounted;

  void initState() {}
  void dispose() {}

  /// Runs [callback], then schedules a build.
  external void setState(VoidCallback callback);

  Widget build(BuildContext context);
}

/// Attaches [app] to the screen.
external void runApp(Widget app);

external void debugPrint(String? message);
