import 'package:flutter/widgets.dart';

external void test(String description, dynamic Function() body);
external void testWidgets(String description, Future<void> Function(WidgetTester tester) callback);
external void expect(Object? actual, Object? matcher);

external CommonFinders get find;
external Object get findsOneWidget;
external Object get findsNothing;
external Object get isTrue;
external Object get isFalse;

abstract class Finder {
  Finder at(int index);
}

abstract class CommonFinders {
  Finder text(String text);
  Finder byIcon(IconData icon);
  Finder byType(Type type);
}

abstract class WidgetTester {
  Future<void> pumpWidget(Widget widget);
  Future<void> pump([Duration? duration]);
  Future<void> tap(Finder finder);
}
