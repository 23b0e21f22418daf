export 'src/material/buttons.dart';
export 'src/material/constants.dart';
export 'src/material/scaffold.dart';
export 'src/material/theme.dart';
export 'widgets.dart';
