import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";

/** A key and certificate for 127.0.0.1. */
export function selfSigned(folder: string) {
  const [keyFile, certFile] = [join(folder, "tls.key"), join(folder, "tls.crt")];
  const options =
    "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 " +
    "-subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1";
  const args = [...options.split(" "), "-keyout", keyFile, "-out", certFile];
  execFileSync("openssl", args, { stdio: "pipe" });
  return { key: readFileSync(keyFile), cert: readFileSync(certFile), certFile };
}
