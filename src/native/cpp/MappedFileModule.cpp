#include <ReactCommon/CxxTurboModuleUtils.h>
#include <TuiqiaoSpecsJSI.h>

#include <fcntl.h>
#include <sys/mman.h>
#include <sys/stat.h>
#include <unistd.h>

#include <cerrno>
#include <memory>
#include <stdexcept>
#include <string>
#include <system_error>

namespace facebook::react {
namespace {

class ReadOnlyFile {
 public:
  explicit ReadOnlyFile(const std::string& path)
      : descriptor(::open(path.c_str(), O_RDONLY | O_CLOEXEC)) {
    if (descriptor < 0) {
      throw std::system_error(errno, std::generic_category(), "mapFileRange: open " + path);
    }
  }
  ReadOnlyFile(const ReadOnlyFile&) = delete;
  ReadOnlyFile& operator=(const ReadOnlyFile&) = delete;
  ~ReadOnlyFile() {
    ::close(descriptor);
  }

  double getSize() const {
    struct stat status {};
    return ::fstat(descriptor, &status) == 0 ? static_cast<double>(status.st_size) : 0;
  }

  const int descriptor;
};

// Clean file-backed pages do not count towards an iOS keyboard's memory limit.
class MappedBuffer final : public jsi::MutableBuffer {
 public:
  MappedBuffer(const ReadOnlyFile& file, off_t offset, size_t length)
      // mmap needs a page-aligned offset, which a file inside an APK does not have.
      : padding_(static_cast<size_t>(offset % ::sysconf(_SC_PAGESIZE))), length_(length) {
    const off_t pageOffset = offset - static_cast<off_t>(padding_);
    mapping_ =
        ::mmap(nullptr, padding_ + length_, PROT_READ, MAP_PRIVATE, file.descriptor, pageOffset);
    if (mapping_ == MAP_FAILED) {
      throw std::system_error(errno, std::generic_category(), "mapFileRange: mmap");
    }
  }
  MappedBuffer(const MappedBuffer&) = delete;
  MappedBuffer& operator=(const MappedBuffer&) = delete;
  ~MappedBuffer() override {
    ::munmap(mapping_, padding_ + length_);
  }

  size_t size() const override {
    return length_;
  }

  uint8_t* data() override {
    return static_cast<uint8_t*>(mapping_) + padding_;
  }

 private:
  const size_t padding_;
  const size_t length_;
  void* mapping_ = nullptr;
};

class MappedFileModule final : public NativeMappedFileCxxCxxSpec<MappedFileModule> {
 public:
  explicit MappedFileModule(std::shared_ptr<CallInvoker> jsInvoker)
      : NativeMappedFileCxxCxxSpec(std::move(jsInvoker)) {}

  jsi::Object mapFileRange(jsi::Runtime& runtime, std::string path, double offset, double length) {
    const ReadOnlyFile file(path);
    // Reading a mapped page beyond the end of the file raises SIGBUS.
    if (!(offset >= 0 && length > 0 && offset + length <= file.getSize())) {
      throw std::out_of_range(
          "mapFileRange: offset " + std::to_string(offset) + " and length " +
          std::to_string(length) + " are not a non-empty range of " + path);
    }
    return jsi::ArrayBuffer(
        runtime,
        std::make_shared<MappedBuffer>(
            file, static_cast<off_t>(offset), static_cast<size_t>(length)));
  }
};

// Registers the module when the binary loads, which is the same on both platforms.
[[maybe_unused]] const bool isRegistered = [] {
  registerCxxModuleToGlobalModuleMap(
      std::string(MappedFileModule::kModuleName), [](std::shared_ptr<CallInvoker> jsInvoker) {
        return std::make_shared<MappedFileModule>(std::move(jsInvoker));
      });
  return true;
}();

} // namespace
} // namespace facebook::react
