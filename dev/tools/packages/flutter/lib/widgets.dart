// The analyzer's "Wrap with" assists look these classes up by file path.
export 'src/painting.dart';
export 'src/widgets/basic.dart';
export 'src/widgets/container.dart';
export 'src/widgets/framework.dart';
export 'src/widgets/gesture_detector.dart';
export 'src/widgets/icon.dart';
export 'src/widgets/text.dart';
