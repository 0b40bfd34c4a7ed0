import java.io.File;
import javax.xml.parsers.DocumentBuilderFactory;

/** Fails unless every path in the arguments is a well-formed XML file. */
class CheckXml {
  public static void main(String[] paths) throws Exception {
    for (String path : paths) {
      DocumentBuilderFactory.newNSInstance().newDocumentBuilder().parse(new File(path));
    }
  }
}
