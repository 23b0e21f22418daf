import '../painting.dart';
import 'framework.dart';

/// A run of text with a single style.
class Text extends Widget {
  const Text(String data, {super.key, TextStyle? style, TextAlign? textAlign, int? maxLines});
}
