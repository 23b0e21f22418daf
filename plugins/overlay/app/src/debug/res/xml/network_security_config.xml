<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <!-- Debug builds load their JavaScript from Metro on the local network. -->
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>
