name: flutter
description: Stand-in declarations that let the Dart analyzer check the project templates. Nothing here runs.
publish_to: none

environment:
  sdk: ^3.10.0
