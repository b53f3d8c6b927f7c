<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-share's resource of this name, so that saved files can be shared too. -->
<paths>
    <cache-path name="cache" path="/" />
    <files-path name="app" path="Reachdeck/" />
</paths>
