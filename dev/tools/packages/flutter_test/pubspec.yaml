name: flutter_test
description: Stand-in declarations that let the Dart analyzer check the templates' tests. Nothing here runs.
publish_to: none

environment:
  sdk: ^3.10.0

dependencies:
  flutter:
    sdk: flutter
