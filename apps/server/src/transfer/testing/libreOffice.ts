import { execFile } from "node:child_process";
import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

/** Opens each file in LibreOffice and saves it in another format. Both are buffers by name. */
export async function convertedByLibreOffice(files, format) {
  const folder = await mkdtemp(join(tmpdir(), "libreoffice-"));
  try {
    for (const [name, bytes] of Object.entries(files)) await writeFile(join(folder, name), bytes);
    const options = [`-env:UserInstallation=file://${folder}/profile`, "--headless", "--convert-to", format];
    await promisify(execFile)("soffice", [...options, "--outdir", "saved", ...Object.keys(files)], { cwd: folder });
    const names = await readdir(join(folder, "saved"));
    return Object.fromEntries(
      await Promise.all(names.map(async (name) => [name, await readFile(join(folder, "saved", name))])),
    );
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
